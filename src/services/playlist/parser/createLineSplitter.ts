interface LineSplitter {
  push: (chunk: string) => void;
  finish: () => void;
}

/** Calls onLine for each line that ends in LF, CRLF or CR, across chunks. */
export function createLineSplitter(
  onLine: (line: string) => void,
): LineSplitter {
  let partialLine = '';
  let endsWithCr = false;

  function push(chunk: string): void {
    if (chunk === '') {
      return;
    }
    let start = endsWithCr && chunk.startsWith('\n') ? 1 : 0;
    endsWithCr = chunk.endsWith('\r');
    let lfIndex = chunk.indexOf('\n', start);
    let crIndex = chunk.indexOf('\r', start);
    while (lfIndex !== -1 || crIndex !== -1) {
      const isCr = crIndex !== -1 && (lfIndex === -1 || crIndex < lfIndex);
      const end = isCr ? crIndex : lfIndex;
      onLine(partialLine + chunk.slice(start, end));
      partialLine = '';
      start = lfIndex === end + 1 ? end + 2 : end + 1;
      if (isCr) {
        crIndex = chunk.indexOf('\r', start);
      }
      if (lfIndex !== -1 && lfIndex < start) {
        lfIndex = chunk.indexOf('\n', start);
      }
    }
    partialLine += chunk.slice(start);
  }

  return {push, finish: () => onLine(partialLine)};
}
