// The process that openFile.ts starts for one file. It is JavaScript, so that Node runs it with or without a build.

/** @param {import('./openFile').OpenRequest} request */
async function open(request) {
  // Loading a library takes longer than reading most files, so only the one that is needed is loaded.
  const isZip = request.content.toString('latin1', 0, 4) === 'PK\x03\x04';
  const read = isZip ? (await import('./workbook.js')).openWorkbook : (await import('./text.js')).openText;
  process.send?.(await read(request).catch(() => ({ failure: 'format' })));
}

process.once('message', open);
