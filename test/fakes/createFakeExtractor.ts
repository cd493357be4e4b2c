import type { TextExtractor } from '../../src/extraction/TextExtractor';

/** Reads every file as a PDF of `pages`, one paragraph on each. */
export function createFakeExtractor(pages: string[]) {
  const info = { sourceType: 'pdf', pageCount: pages.length } as const;
  let pause = null;

  const extractText: TextExtractor['extractText'] = async (_, options) => {
    const { first, last } = options.pageRange ?? {
      first: 1,
      last: pages.length,
    };
    const blocks = [];
    for (let page = first; page <= last; page += 1) {
      if (pause?.page === page) {
        await pause.resumed;
      }
      options.slicer.throwIfCancelled();
      blocks.push({
        kind: 'paragraph',
        text: pages[page - 1],
        emphasis: [],
        page,
      });
      options.onProgress(blocks.length / (last - first + 1));
    }
    return { ...info, blocks };
  };

  return {
    inspectDocument: jest.fn(async () => info),
    extractText: jest.fn(extractText),
    /** Returns the function that resumes the extraction. */
    pauseBeforePage(page: number) {
      let resume;
      pause = { page, resumed: new Promise(resolve => (resume = resolve)) };
      return resume;
    },
  };
}
