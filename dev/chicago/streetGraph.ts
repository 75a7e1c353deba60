// Builds a graph of Chicago's main streets. Vector tiles omit most junctions,
// so streets are sampled, and samples in the same small cell become one node.

import {
  interpolatePosition,
  projectLatitude,
  projectLongitude,
  type Position,
} from '@quadrello/shared';
import createGraph, { type Graph } from 'ngraph.graph';
import { readLayerFeatures } from './features';
import { sampleLine } from '../tracks/sampleLine';
import { getLines } from '../tracks/geoJsonLines';

const STREET_CLASSES = ['primary', 'secondary', 'tertiary'];
const SAMPLE_SPACING_M = 8;
/** A cell is about 30 m wide. */
const CELLS_PER_TILE = 60;

function getCellId({ lat, lon }: Position): string {
  const column = Math.floor(projectLongitude(lon) * CELLS_PER_TILE);
  const row = Math.floor(projectLatitude(lat) * CELLS_PER_TILE);
  return `${column},${row}`;
}

function addStreet(graph: Graph<Position>, positions: Position[]): void {
  let previousCellId: string | null = null;
  for (const position of sampleLine(positions, SAMPLE_SPACING_M)) {
    const cellId = getCellId(position);
    const cellPosition = graph.getNode(cellId)?.data ?? position;
    graph.addNode(cellId, interpolatePosition(cellPosition, position, 0.5));
    if (previousCellId !== null && previousCellId !== cellId) {
      graph.addLink(previousCellId, cellId);
    }
    previousCellId = cellId;
  }
}

export function buildStreetGraph(): Graph<Position> {
  const graph = createGraph<Position>();
  readLayerFeatures('road')
    .filter(road => STREET_CLASSES.includes(road.properties?.class))
    .flatMap(road => getLines(road.geometry))
    .forEach(positions => addStreet(graph, positions));
  return graph;
}
