import type {SqlConnection, SqlValue} from '../types/device';
import type {ItemKind} from '../types/library';
import type {ItemReference} from './createItemWriter';
import {insertRows, selectNumber} from './sql';

interface GroupWriter {
  /** Buffers until flushMembers. A repeated member is ignored. */
  addMember: (
    kind: ItemKind,
    groupNames: string[],
    item: ItemReference,
  ) => void;
  flushMembers: () => Promise<void>;
  storeCounts: () => Promise<void>;
}

const INSERT_GROUPS = {
  table: 'item_groups',
  columns: ['id', 'import_id', 'kind', 'name'],
};

const INSERT_MEMBERS = {
  table: 'group_members',
  columns: ['group_id', 'position', 'item_id'],
  suffix: 'ON CONFLICT DO NOTHING',
};

export async function createGroupWriter(
  transaction: SqlConnection,
  importId: number,
): Promise<GroupWriter> {
  const lastExistingId = await selectNumber(
    transaction,
    'SELECT max(id) AS value FROM item_groups',
  );
  const groupIds = new Map<string, number>();
  const groupValues: SqlValue[] = [];
  const memberValues: SqlValue[] = [];

  function addToGroup(
    kind: ItemKind,
    name: string | null,
    item: ItemReference,
  ): void {
    const groupKey = name === null ? kind : `${kind}:${name}`;
    let groupId = groupIds.get(groupKey);
    if (groupId === undefined) {
      groupId = lastExistingId + groupIds.size + 1;
      groupIds.set(groupKey, groupId);
      groupValues.push(groupId, importId, kind, name);
    }
    memberValues.push(groupId, item.position, item.id);
  }

  return {
    addMember: (kind, groupNames, item) => {
      groupNames.forEach(name => addToGroup(kind, name, item));
      if (kind === 'channel') {
        addToGroup(kind, null, item);
      }
    },
    flushMembers: async () => {
      await insertRows(transaction, INSERT_GROUPS, groupValues.splice(0));
      await insertRows(transaction, INSERT_MEMBERS, memberValues.splice(0));
    },
    storeCounts: async () => {
      await transaction.execute(
        `UPDATE item_groups SET item_count =
          (SELECT count(*) FROM group_members WHERE group_id = item_groups.id)
        WHERE import_id = ?`,
        [importId],
      );
    },
  };
}
