export function isClosedWay(nodeIds: number[]): boolean {
  return nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);
}

/**
 * Joins lists of node ids that share an end node into the longest possible chains. Ways that all
 * point the same way, as coastlines do, keep their direction.
 */
export function joinWays(ways: number[][]): number[][] {
  const remainingWays = new Set(ways);

  function extendChain(chain: number[]): number[] {
    while (!isClosedWay(chain)) {
      const endId = chain.at(-1);
      const nextWay = [...remainingWays].find((way) => way[0] === endId || way.at(-1) === endId);
      if (!nextWay) break;
      remainingWays.delete(nextWay);
      chain.push(...(nextWay[0] === endId ? nextWay : nextWay.toReversed()).slice(1));
    }
    return chain;
  }

  const chains = [];
  for (const way of remainingWays) {
    remainingWays.delete(way);
    chains.push(extendChain(extendChain(way.toReversed()).reverse()));
  }
  return chains;
}
