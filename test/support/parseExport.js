// Every separator at which some viewer or script breaks a line.
const LINE_SEPARATORS = ['\r\n', '\n', '\r', '\v', '\f', '\x1c', '\x1d', '\x1e', '\x85', '\u2028', '\u2029'];
const LINE_SEPARATOR = new RegExp(LINE_SEPARATORS.join('|'));

/** Parses the format of docs/export.md into {date, time, blocks: {label, text, notes}[]} for each entry. */
export const parseExport = (exportText) => {
  const entries = [];
  let date = null;
  exportText.split(LINE_SEPARATOR).forEach((line, index, lines) => {
    const block = entries.at(-1)?.blocks.at(-1);
    if (/^=+$/.test(line)) {
      date = lines[index - 1];
    } else if (/^--- .+ ---$/.test(line)) {
      entries.push({ date, time: line.slice(4, -4), blocks: [] });
    } else if (['You:', 'Reply:'].includes(line.trim())) {
      entries.at(-1).blocks.push({ label: line, text: null, notes: [] });
    } else if (line.startsWith('>')) {
      block.text = block.text === null ? line.slice(2) : `${block.text}\n${line.slice(2)}`;
    } else if (line.startsWith('[')) {
      block?.notes.push(line.slice(1, -1));
    }
  });
  return entries;
};
