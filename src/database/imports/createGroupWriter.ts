import type {SqlConnection} from '../../types/device';
import type {ItemKind} from '../../types/library';
import {selectNumber} from '../sql';
import type {ItemReference} from './createItemWriter';
import {createRowBuffer} from './createRowBuffer';

interface GroupWriter {
  /** A repeated member is ignored. */
  addMember: (
    kind: ItemKind,
    groupNames: string[],
    item: ItemReference,
  ) => void;
  writeFullBatches: () => Promise<void>;
  finishGroups: () => Promise<void>;
}

const GROUPS = {
  table: 'item_groups',
  columns: ['id', 'import_id', 'kind', 'name'],
};

const MEMBERS = {
  table: 'group_members',
  columns: ['group_id', 'position', 'item_id'],
  ignoresDuplicates: true,
};

export async function createGroupWriter(
  transaction: SqlConnection,
  importId: number,
): Promise<GroupWriter> {
  const lastExistingId = await selectNumber(
    transaction,
    'SELECT max(id) AS value FROM item_groups',
  );
  const groupBuffer = createRowBuffer(transaction, GROUPS);
  const memberBuffer = createRowBuffer(transaction, MEMBERS);
  const groupIds = new Map<string, number>();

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
      groupBuffer.addRow([groupId, importId, kind, name]);
    }
    memberBuffer.addRow([groupId, item.position, item.id]);
  }

  return {
    addMember: (kind, groupNames, item) => {
      groupNames.forEach(name => addToGroup(kind, name, item));
      if (kind === 'channel') {
        addToGroup(kind, null, item);
      }
    },
    writeFullBatches: async () => {
      // A buffered name is a slice that would keep its whole chunk in memory.
      await groupBuffer.flushRows();
      await memberBuffer.writeFullBatches();
    },
    finishGroups: async () => {
      await memberBuffer.flushRows();
      await transaction.execute(
        `UPDATE item_groups SET item_count =
          (SELECT count(*) FROM group_members WHERE group_id = item_groups.id)
        WHERE import_id = ?`,
        [importId],
      );
    },
  };
}
