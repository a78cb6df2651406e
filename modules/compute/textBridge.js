import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { parse, stringify } from "devalue";

// A few milliseconds of decoding for Hermes.
const PIECE_BYTES = 1 << 17;

const bytesOf = (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength);

/** A message's packets. The first has all but the contents of its typed arrays, which follow. */
function* packetsOf(message) {
  const arrays = [];
  const head = stringify(message, {
    Typed: (value) =>
      ArrayBuffer.isView(value) && [
        arrays.push(value) - 1,
        value[Symbol.toStringTag],
        value.length,
      ],
  });
  let packet = { id: message.id, head, pieces: [] };
  let room = PIECE_BYTES;
  for (const [index, bytes] of arrays.map(bytesOf).entries()) {
    for (let offset = 0; offset < bytes.length;) {
      if (room === 0) {
        yield packet;
        packet = { id: message.id, pieces: [] };
        room = PIECE_BYTES;
      }
      const piece = bytes.subarray(offset, offset + room);
      packet.pieces.push([index, offset, toBase64(piece)]);
      offset += piece.length;
      room -= piece.length;
    }
  }
  yield { ...packet, isLast: true };
}

/**
 * One end of a channel that carries only text, as a WebView's does. A large message crosses in
 * packets, each sent when the other end asks for it, so that touches are handled in between. A
 * later message with the same `id`, from either end, takes the place of one that is still crossing.
 */
export function createTextBridge({ post, onMessage }) {
  const leaving = new Map();
  const arriving = new Map();

  function postNext(id) {
    const packet = leaving.get(id)?.next().value;
    if (packet?.isLast) leaving.delete(id);
    if (packet) post(JSON.stringify(packet));
  }

  function begin(id, head) {
    const arrays = [];
    const Typed = ([index, type, length]) => (arrays[index] = new globalThis[type](length));
    leaving.delete(id);
    arriving.set(id, { message: parse(head, { Typed }), arrays });
  }

  return {
    send(message) {
      arriving.delete(message.id);
      leaving.set(message.id, packetsOf(message));
      postNext(message.id);
    },

    receive(text) {
      const { id, wantsMore, head, pieces, isLast } = JSON.parse(text);
      if (wantsMore) return postNext(id);
      if (head) begin(id, head);
      if (!arriving.has(id)) return;
      const { message, arrays } = arriving.get(id);
      for (const [index, offset, base64] of pieces) {
        bytesOf(arrays[index]).set(fromBase64(base64), offset);
      }
      if (!isLast) return post(JSON.stringify({ id, wantsMore: true }));
      arriving.delete(id);
      onMessage(message);
    },
  };
}
