export interface HttpSettings {
  /** The base of posterUrl and trailerUrl; null uses each request's origin. */
  publicUrl: string | null;
  /** Addresses or CIDR ranges whose X-Forwarded-* headers are accepted. */
  trustedProxies: string[];
  /** `URL.host` values, so a port is included unless it is the default. */
  imageHosts: string[];
  imageTimeoutMs: number;
  maxImageBytes: number;
  /** Per client address, for /meta and /t/:id together. */
  rateLimitPerMinute: number;
  /** Per client address. Each request costs an upstream request. */
  posterRateLimitPerMinute: number;
  logError: (message: string) => void;
}

export const DEFAULT_HTTP_SETTINGS: HttpSettings = {
  publicUrl: null,
  trustedProxies: [],
  imageHosts: [
    'upload.wikimedia.org',
    'thumb.wikimedia.org',
    'static.tvmaze.com',
    'www.omdb.org',
  ],
  imageTimeoutMs: 8000,
  maxImageBytes: 5 * 1024 * 1024,
  // A phone with 4 requests in flight and a 20 ms round trip sends 12,000.
  rateLimitPerMinute: 60_000,
  posterRateLimitPerMinute: 6000,
  logError: message => console.error(message),
};
