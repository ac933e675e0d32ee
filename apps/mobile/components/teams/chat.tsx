import type { Team } from '@shot-analysis/core';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, List, QueryState, useScrollProps } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useThread } from '@/hooks/use-chat';
import { useChat } from '@/store/chat';
import { Composer } from './composer';
import { MessageRow, UnsentRow } from './message-row';
import { MoreButton } from './more-button';

export function Chat({ team }: { team: Team }) {
  const thread = useThread(team.id);
  const outbox = useChat((chat) => chat.outbox);
  const scroll = useScrollProps();

  // A list that is drawn afresh starts at the newest message, however far back it was.
  const [listKey, setListKey] = useState(0);
  const isScrolledBack = useRef(false);
  function showNewest() {
    if (isScrolledBack.current) setListKey(listKey + 1);
    isScrolledBack.current = false;
  }

  const stored = thread.data ?? [];
  const isStored = (clientId: string) => stored.some((message) => message.clientId === clientId);
  const unsent = outbox.filter(({ teamId, clientId }) => teamId === team.id && !isStored(clientId));
  const newestFirst = [...unsent.reverse(), ...stored];

  return (
    <>
      {newestFirst.length > 0 ? (
        <List
          key={listKey}
          onScroll={({ nativeEvent }) => (isScrolledBack.current = nativeEvent.contentOffset.y > 0)}
          contentContainerStyle={styles.aboveComposer}
          inverted
          data={newestFirst}
          keyExtractor={(message) => ('id' in message ? message.id : message.clientId)}
          renderItem={({ item }) =>
            'id' in item ? (
              <MessageRow message={item} canDelete={team.role === 'coach'} />
            ) : (
              <UnsentRow message={item} />
            )
          }
          ListFooterComponent={<MoreButton label="Show earlier messages" query={thread} />}
        />
      ) : (
        <ScrollView {...scroll}>
          {thread.data ? (
            <EmptyState
              icon="chatbubbles-outline"
              title="No messages yet"
              message="Say hello. The whole team can read this chat."
            />
          ) : (
            <QueryState query={thread} />
          )}
        </ScrollView>
      )}
      <Composer teamId={team.id} onSend={showNewest} />
    </>
  );
}

const styles = StyleSheet.create({ aboveComposer: { paddingBottom: SPACE.sm } });
