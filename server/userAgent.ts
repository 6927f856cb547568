/** Identifies the backend to image hosts and data sources. */
export const USER_AGENT = 'Cueshelf/1.0 (metadata backend)';
