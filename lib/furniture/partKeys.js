/*
 * A part's key is only its identity. A carcass part has a plain name (leftSide), and a part of the
 * interior starts with the id of its node (7.drawer2.front). A piece of a split board continues the
 * key of that board after a slash, so the board's edits reach it too.
 */

const PIECE_PATTERN = /piece(\d+)of(\d+)rows(\d+)$/;

export function isCustomKey(key) {
  return key.startsWith('custom');
}

/** Returns the key of the whole board, which is key itself if that is not split. */
export function getBoardKey(key) {
  return key.split('/')[0];
}

/** Returns whether partKey is key, or that of a piece of it. */
export function isWithinKey(partKey, key) {
  return partKey === key || (partKey[key.length] === '/' && partKey.startsWith(key));
}

/** The key names the whole grid, so a board that is split in another way has other pieces. */
export function getPieceKey(boardKey, { index, pieceCount, rowCount }) {
  return `${boardKey}/piece${index + 1}of${pieceCount}rows${rowCount}`;
}

/** Returns the key of the piece in the same row and the opposite column, or key if it is no piece. */
export function getOppositePieceKey(key) {
  const match = key.match(PIECE_PATTERN);
  if (!match) return key;
  const [number, pieceCount, rowCount] = match.slice(1).map(Number);
  const index = pieceCount - Math.ceil(number / rowCount) * rowCount + ((number - 1) % rowCount);
  return getPieceKey(key.slice(0, match.index - 1), { index, pieceCount, rowCount });
}

/** Returns text with left for right and right for left. */
export function swapSides(text) {
  return text.replace(/\b(left|right)/g, (side) => (side === 'left' ? 'right' : 'left'));
}
