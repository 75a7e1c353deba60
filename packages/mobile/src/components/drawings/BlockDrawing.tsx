// A miniature of a block with its missing tiles marked.

import {
  getTileId,
  getTileX,
  getTileY,
  type TargetBlock,
} from '@quadrello/shared';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { ThemeColors } from '../../theme/theme';

// In a larger block, single tiles would be too small to tell apart.
const MAX_TILED_BLOCK_SIZE = 10;

interface BlockDrawingProps {
  block: TargetBlock;
  size: number;
}

function renderTiles(block: TargetBlock, colors: ThemeColors): ReactNode {
  return Array.from({ length: block.size ** 2 }, (_, index) => {
    const column = index % block.size;
    const row = Math.floor(index / block.size);
    const isMissing = block.missingTileIds.includes(
      getTileId(block.x + column, block.y + row)
    );
    return (
      <Rect
        key={index}
        x={column + 0.12}
        y={row + 0.12}
        width={0.76}
        height={0.76}
        rx={0.16}
        fill={isMissing ? 'none' : colors.accent}
        stroke={isMissing ? colors.highlight : colors.accent}
        strokeWidth={0.1}
      />
    );
  });
}

function renderSolidBlock(block: TargetBlock, colors: ThemeColors): ReactNode {
  const missingPath = block.missingTileIds
    .map(
      tileId =>
        `M${getTileX(tileId) - block.x} ${getTileY(tileId) - block.y}h1v1h-1z`
    )
    .join('');
  return (
    <>
      <Rect
        width={block.size}
        height={block.size}
        rx={block.size / 16}
        fill={colors.accent}
        fillOpacity={0.6}
      />
      <Path
        d={missingPath}
        fill={colors.highlight}
        stroke={colors.highlight}
        strokeWidth={block.size / 40}
      />
    </>
  );
}

export default function BlockDrawing({
  block,
  size,
}: BlockDrawingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${block.size} ${block.size}`}
    >
      {block.size <= MAX_TILED_BLOCK_SIZE
        ? renderTiles(block, colors)
        : renderSolidBlock(block, colors)}
    </Svg>
  );
}
