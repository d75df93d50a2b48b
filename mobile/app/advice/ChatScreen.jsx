/** Chat. `advice` is the recommendation that it was opened from, if any. */
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { PAGE_PADDING } from '../../constants/theme';
import { useThread } from '../../hooks/chat';
import { useOnline, useProfile } from '../../hooks/data';
import { openModal } from '../../stores/modals';
import { ChatLine } from './ChatLine';
import { Composer } from './Composer';

const renderLine = ({ item }) => <ChatLine {...item} />;

/** The list's own `scrollToEnd` throws if the screen closes before it is done. */
const showLastLine = (list) =>
  requestAnimationFrame(() => list.current?.getNativeScrollRef().scrollToEnd({ animated: false }));

function Lines({ lines, loadEarlier }) {
  const list = useRef(null);
  const lastId = lines.at(-1).id;
  useEffect(() => void showLastLine(list), [lastId]);

  return (
    <FlashList
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={lines}
      renderItem={renderLine}
      keyExtractor={(line) => line.id}
      getItemType={(line) => line.role}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.2,
      }}
      contentContainerStyle={{ paddingHorizontal: PAGE_PADDING }}
      onStartReached={loadEarlier}
      // The keyboard and banners take their room from the list, and must not cover its last line.
      onLayout={() => showLastLine(list)}
    />
  );
}

const Welcome = () => (
  <Stack grow style={{ justifyContent: 'center', overflow: 'hidden' }}>
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title="Ask about your money"
      message="Try “Can I afford a $60 concert?” The assistant sees totals from your last 90 days, never single purchases, and every figure is checked."
    />
  </Stack>
);

export function ChatScreen({ advice }) {
  const online = useOnline();
  const thread = useThread(advice);
  const footer = (
    <>
      {online && thread.error && (
        <Banner message="Earlier messages didn’t load." action="Reload" onAction={thread.reload} />
      )}
      <Composer advice={advice} questionsLeft={thread.questionsLeft} />
    </>
  );

  return (
    <Sheet full fixed title="Ask Quarterjar" footer={footer}>
      <Stack grow>
        {thread.loading ? (
          <Loading label="Loading messages" />
        ) : thread.lines.length > 0 ? (
          <Lines {...thread} />
        ) : (
          <Welcome />
        )}
      </Stack>
    </Sheet>
  );
}

/** The way into Chat from a tab's header, on a server that has a language model. */
export const ChatButton = () =>
  useProfile().features.chat && (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label="Chat"
      background="field"
      onPress={() => openModal(ChatScreen)}
    />
  );
