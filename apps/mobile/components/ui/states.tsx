import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useOnline } from '@/hooks/use-online';
import { themedStyles } from '@/hooks/use-theme';
import { messageOf } from '@/services/api/errors';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Skeleton } from './skeleton';
import { Detail, Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further actions, under the first. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.picture}>
        <Icon name={icon} size={48} tone="muted" />
      </View>
      <Text variant="title" center>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ColorName;
  action?: ButtonProps;
}

/** A remark that stays on the page. */
export function Banner({ icon, title, message, tone = 'ink', action }: BannerProps) {
  const styles = useStyles();
  return (
    <Card aria-live="polite" style={styles.banner}>
      <Icon name={icon} tone={tone} />
      <View style={styles.bannerWords}>
        <Text weight="medium" tone={tone}>
          {title}
        </Text>
        <Detail text={message} />
      </View>
      {action && <Button variant="outline" compact {...action} />}
    </Card>
  );
}

/** Draws nothing while online. `message` says what that means on this screen. */
export function OfflineBanner({ message }: { message?: string }) {
  return useOnline() ? null : (
    <Banner icon="cloud-offline-outline" tone="amber" title="You're offline" message={message} />
  );
}

interface QueryStateProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  /** A banner in place of a full page, for one part of a screen. */
  compact?: boolean;
  skeleton?: ReactNode;
}

/** What to show while a query has no data: it is loading, it failed, or the app is offline. */
export function QueryState({ query, compact, skeleton }: QueryStateProps) {
  const online = useOnline();
  const Message = compact ? Banner : EmptyState;

  if (!online) {
    return (
      <Message
        icon="cloud-offline-outline"
        title="Not saved on this device"
        message="This loads when you are back online."
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton ?? <Skeleton count={compact ? 1 : 4} />;
  return (
    <Message
      icon="alert-circle-outline"
      title="This didn't load"
      message={messageOf(query.error)}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, padding: SPACE.xxl },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 100,
    height: 100,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
  actions: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.lg },
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  bannerWords: { flex: 1 },
}));
