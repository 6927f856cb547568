import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../themes/theme';
import type {FilterFieldProps} from './filterFieldProps';
import {OptionList} from './OptionList';
import {SelectField} from './SelectField';

export function GroupField({
  facets,
  filter,
  onChange,
}: FilterFieldProps): ReactElement {
  const {t} = useTranslation('titles');
  const {formatGroupName} = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  function formatGroup(group: string | null): string {
    return group === null ? t('filter.allGroups') : formatGroupName(group);
  }

  return (
    <View style={styles.field}>
      <SelectField
        label={t('filter.group')}
        value={formatGroup(filter.group)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <OptionList
          options={[null, ...facets.groups]}
          selectedOption={filter.group}
          columnCount={1}
          formatOption={formatGroup}
          onSelect={group => {
            setIsExpanded(false);
            onChange({...filter, group});
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
