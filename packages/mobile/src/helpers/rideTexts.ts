// Sentences that the screens and the ongoing notification share.

import type { RouteTurn, TargetBlock } from '@quadrello/shared';
import type { TFunction } from 'i18next';
import { formatSquare } from './numberFormats';

export function describeNextSquare(
  t: TFunction,
  nextSquare: TargetBlock
): string {
  return t('tiles.toNextSquare', {
    count: nextSquare.missingTileIds.length,
    square: formatSquare(nextSquare.size),
  });
}

export function describeTurn(t: TFunction, turn: RouteTurn): string {
  return turn.instruction ?? t(`guidance.turns.${turn.direction}`);
}
