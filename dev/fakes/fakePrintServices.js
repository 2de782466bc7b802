// Stand-ins for printing to PDF and sharing text.

/** `sharedPdfs` lists each `{ name, html }` and `sharedTexts` each text that the app shared. */
export function createFakePrintServices() {
  const sharedPdfs = [];
  const sharedTexts = [];
  return {
    sharedPdfs,
    sharePdf: async (pdf) => sharedPdfs.push(pdf),
    sharedTexts,
    shareText: async (text) => sharedTexts.push(text),
  };
}
