import { withDefaults } from "../kinds/index.js";

export const toolkitPieces = ({ toolkit }) =>
  toolkit.map(({ kind, count, props }, tool) =>
    Array.from({ length: count }, (_, copy) =>
      withDefaults({ id: `piece-${tool + 1}-${copy + 1}`, kind, props }),
    ),
  );

export const sparePieces = (puzzle, pieces) =>
  toolkitPieces(puzzle).map((copies) =>
    copies.filter((copy) => !pieces.some((piece) => piece.id === copy.id)),
  );

const toolOf = ({ id }) => Number(id.split("-")[1]) - 1;

export const pieceName = ({ toolkit }, piece) => toolkit[toolOf(piece)].label;
