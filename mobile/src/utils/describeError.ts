import { ApiError } from '../api/apiError';
import { translate } from '../locales';

/** Turns any failure into a sentence for the user. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return translate('errors.internal_error');
  return translate(`errors.${error.code}`, { limit: error.details.limit, defaultValue: describeError(null) });
}
