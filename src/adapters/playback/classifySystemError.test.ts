import {classifySystemError} from './classifySystemError';

test.each([
  [{errorCode: '23003'}, 'unsupported'],
  [{errorCode: '24005'}, 'unsupported'],
  [{errorCode: '22001'}, 'network'],
  [{errorCode: '1001'}, 'unknown'],
  [{code: -11828, domain: 'AVFoundationErrorDomain'}, 'unsupported'],
  [{code: -11800, domain: 'AVFoundationErrorDomain'}, 'unknown'],
  [{code: -1009, domain: 'NSURLErrorDomain'}, 'network'],
  [{code: -1102, domain: 'NSURLErrorDomain'}, 'accessDenied'],
  ['The operation could not be completed.', 'unsupported'],
])('classifies %j as %s', (error, expectedFailure) => {
  expect(classifySystemError(error)).toBe(expectedFailure);
});

test.each([
  [403, 'accessDenied'],
  [404, 'notFound'],
  [503, 'serverError'],
])(
  'reads HTTP status %i from the Android stack trace',
  (statusCode, expectedFailure) => {
    const errorStackTrace = `Caused by: HttpDataSource$InvalidResponseCodeException: Response code: ${statusCode}`;
    expect(classifySystemError({errorCode: '22004', errorStackTrace})).toBe(
      expectedFailure,
    );
  },
);
