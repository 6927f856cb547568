import type {MatchCorrection} from '../../types/records';
import {metadataQuerySchema} from './metadataRecord';

interface ParsedCorrection {
  /** Null when a field is invalid. */
  correction: MatchCorrection | null;
  isTitleValid: boolean;
  isYearValid: boolean;
}

/** Validates the "Wrong match?" form by the rules of `GET /meta`. */
export function parseCorrection(
  titleText: string,
  yearText: string,
): ParsedCorrection {
  const {shape} = metadataQuerySchema;
  const title = shape.title.safeParse(titleText);
  const year = shape.year.safeParse(
    yearText.trim() === '' ? undefined : Number(yearText),
  );
  return {
    correction:
      title.success && year.success
        ? {type: 'replaced', title: title.data, year: year.data ?? null}
        : null,
    isTitleValid: title.success,
    isYearValid: year.success,
  };
}
