import { importProblem, type FrameworkField } from '@tenon/domain';
import { eachLine } from '../table/eachLine';
import type { Table } from '../table/readTable';
import type { ListedSkill } from './readList';

interface Node {
  line: number;
  id: string;
  parentId: string;
  label: string;
}

const deepest = 20;

/**
 * Reads a tree whose lines name their parents. Its leaves are the skills, and the path to each is its block.
 * The line that stands for the framework itself gives the table its title.
 */
export function readTree(table: Table<FrameworkField>): ListedSkill[] {
  const nodes: Node[] = [];
  const rootIds = new Set(['']);
  eachLine(table, ({ line, get, report }) => {
    if (!get('skill')) return report('missing_skill');
    if (/^(1|true|yes|vrai|oui)$/i.test(get('isFramework'))) {
      table.title = get('skill');
      rootIds.add(get('id'));
    } else nodes.push({ line, id: get('id'), parentId: get('parentId'), label: get('skill') });
  });

  const byId = new Map(nodes.filter(({ id }) => id).map((node) => [node.id, node]));
  const parentIds = new Set(nodes.map(({ parentId }) => parentId).filter(Boolean));
  const isFlat = nodes.every(({ parentId }) => !byId.has(parentId));

  function pathTo({ parentId }: Node, depth = 0): string[] | undefined {
    const parent = byId.get(parentId);
    if (!parent) return rootIds.has(parentId) ? [] : undefined;
    return depth < deepest ? pathTo(parent, depth + 1)?.concat(parent.label) : undefined;
  }

  return nodes.flatMap((node) => {
    const { line, id, parentId, label } = node;
    const path = pathTo(node);
    if (!path) table.problems.push(importProblem('unknown_parent', line, { value: parentId }));
    if (!path || parentIds.has(id)) return [];
    return path.length > 0 || isFlat
      ? { line, block: path.join(' › '), skill: label }
      : { line, block: label, skill: '' };
  });
}
