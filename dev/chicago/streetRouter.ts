// Finds lines along Chicago's main streets through given waypoints.

import { getDistanceM, simplifyLine, type Position } from '@quadrello/shared';
import type { Node, NodeId } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { getJunctionPosition, type Junction } from './junctions';
import { buildStreetGraph } from './streetGraph';

const SIMPLIFICATION_TOLERANCE_M = 30;
const MAX_BACKTRACK_NODE_COUNT = 12;
const REVISIT_DISTANCE_M = 30;

type Path = Node<Position>[];

function getNodeDistanceM(from: Node<Position>, to: Node<Position>): number {
  return getDistanceM(from.data, to.data);
}

/** Omits the short out-and-back part that a waypoint past a junction causes. */
function joinPaths(first: Path, second: Path): Path {
  const secondStart = second.slice(0, MAX_BACKTRACK_NODE_COUNT);
  for (const node of first.slice(-MAX_BACKTRACK_NODE_COUNT)) {
    const revisitIndex = secondStart.findLastIndex(
      other => getNodeDistanceM(node, other) < REVISIT_DISTANCE_M
    );
    if (revisitIndex !== -1) {
      return [
        ...first.slice(0, first.lastIndexOf(node) + 1),
        ...second.slice(revisitIndex),
      ];
    }
  }
  return [...first, ...second];
}

export class StreetRouter {
  private readonly graph = buildStreetGraph();
  private readonly pathFinder = aStar(this.graph, {
    distance: getNodeDistanceM,
    heuristic: getNodeDistanceM,
  });

  findLine(waypoints: Junction[]): Position[] {
    const positions = waypoints
      .slice(1)
      .map((waypoint, index) => this.findPath(waypoints[index], waypoint))
      .reduce(joinPaths)
      .map(node => node.data);
    return simplifyLine(positions, SIMPLIFICATION_TOLERANCE_M);
  }

  private findPath(from: Junction, to: Junction): Path {
    const reversedPath = this.pathFinder.find(
      this.findNearestNodeId(from),
      this.findNearestNodeId(to)
    );
    if (reversedPath.length === 0) {
      throw new Error(`No street connects junctions ${from} and ${to}`);
    }
    return reversedPath.reverse();
  }

  private findNearestNodeId(junction: Junction): NodeId {
    const position = getJunctionPosition(junction);
    let nearestId: NodeId = '';
    let nearestDistanceM = Infinity;
    this.graph.forEachNode(node => {
      const distanceM = getDistanceM(position, node.data);
      if (distanceM < nearestDistanceM) {
        nearestId = node.id;
        nearestDistanceM = distanceM;
      }
    });
    return nearestId;
  }
}
