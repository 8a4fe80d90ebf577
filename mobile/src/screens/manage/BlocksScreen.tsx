import { useState } from 'react';

import { deleteBlock } from '../../api/blocks';
import type { Schema } from '../../api/types';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import {
  Button,
  ConfirmSheet,
  DateTile,
  EmptyState,
  ListRow,
  ListScreen,
  RoundButton,
  StackHeader,
  TextPanel,
} from '../../components/ui';
import { useBlocks } from '../../hooks/useManageQueries';
import { useManageWrite } from '../../hooks/useManageWrite';
import { useTranslation } from '../../locales';
import { formatPeriod } from '../../utils/blockPeriod';
import { joinLabels } from '../../utils/format';

export function BlocksScreen({ navigation, route, membership }: ManageScreenProps<'ManageBlocks'>) {
  const t = useTranslation();
  const blocks = useBlocks(membership.buildingId);
  const [selectedBlock, setSelectedBlock] = useState<Schema['Block'] | null>(null);
  const remove = useManageWrite({ write: deleteBlock, onSuccess: () => setSelectedBlock(null) });
  const describeBlock = (block: Schema['Block']) => `${formatPeriod(block)}\n${block.roomName}`;

  return (
    <>
      <ListScreen
        header={<StackHeader title={t('manage.blocks.title')} subtitle={membership.buildingName} />}
        query={blocks}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListRow
            leading={<DateTile date={item.date} caption="monthShort" />}
            title={item.reason}
            subtitle={describeBlock(item)}
            iconAction={
              <RoundButton
                icon="trash-can-outline"
                label={joinLabels(t('manage.blocks.remove'), formatPeriod(item))}
                onPress={() => setSelectedBlock(item)}
              />
            }
            divider={index > 0}
          />
        )}
        emptyState={
          <EmptyState
            icon="wrench-outline"
            title={t('manage.blocks.empty')}
            message={t('manage.blocks.emptyHint')}
          />
        }
        footer={
          <Button
            icon="plus"
            label={t('manage.blocks.new')}
            onPress={() => navigation.navigate('ManageNewBlock', route.params)}
          />
        }
      />
      <ConfirmSheet
        visible={selectedBlock !== null}
        onClose={() => setSelectedBlock(null)}
        title={t('manage.blocks.removeTitle')}
        message={t('manage.blocks.removeMessage')}
        confirmLabel={t('manage.blocks.remove')}
        onConfirm={() => selectedBlock && remove.submit(selectedBlock.id)}
        write={remove}
      >
        {selectedBlock && <TextPanel text={`${selectedBlock.reason}\n${describeBlock(selectedBlock)}`} />}
      </ConfirmSheet>
    </>
  );
}
