import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {ListCard} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {TextRow} from '../../components/layout/TextRow';
import type {ParseReport} from '../../types/playlist';

export function ReportProblems({report}: {report: ParseReport}): ReactElement {
  const {t} = useTranslation('playlists');
  const {firstSkippedLines, invalidNameCount} = report;
  const shownCount = firstSkippedLines.length;
  const totalCount = report.skippedLineCount;
  return (
    <>
      {invalidNameCount > 0 && (
        <Notice
          status="warning"
          title={t('report.invalidNames', {count: invalidNameCount})}
          message={t('report.invalidNamesHint')}
        />
      )}
      {shownCount > 0 && (
        <Section
          title={t('report.skippedLinesTitle')}
          footnote={
            totalCount > shownCount
              ? t('report.moreSkippedLines', {shownCount, totalCount})
              : undefined
          }>
          <ListCard>
            {firstSkippedLines.map(({lineNumber, reason}) => (
              <TextRow
                key={lineNumber}
                label={t('report.lineNumber', {lineNumber})}
                description={t(`report.reasons.${reason}`)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
