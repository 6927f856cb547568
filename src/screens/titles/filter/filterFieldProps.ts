import type {TitleFacets, TitleFilter} from '../../../types/library';

export interface FilterFieldProps {
  facets: TitleFacets;
  filter: TitleFilter;
  onChange: (filter: TitleFilter) => void;
}
