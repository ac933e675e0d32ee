import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { Glass } from './glass';
import { Icon } from './icon';
import { Text } from './text';
import type { Option } from './toggle';
import { Touchable } from './touchable';

const MENU_WIDTH = 200;
/** Half a row shows that there is more to scroll to. */
const MENU_ROWS = 7.5;

interface DropDownProps<Value> {
  /** For screen readers; the control shows the chosen option. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function DropDown<Value extends string | number>({ label, options, value, onChange }: DropDownProps<Value>) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const anchor = useRef<View>(null);
  const [menu, setMenu] = useState<{ top: number; left: number; maxHeight: number } | null>(null);
  const chosen = options.find((option) => option.value === value)?.label ?? label;
  const close = () => setMenu(null);

  // A tab stays mounted after a browser's Back has left it.
  const pathname = usePathname();
  useEffect(() => () => setMenu(null), [pathname]);

  function open() {
    anchor.current?.measureInWindow((x, y, _width, height) => {
      const maxHeight = Math.min(options.length, MENU_ROWS) * TOUCH_TARGET + 2;
      const top = Math.min(y + height + SPACE.xs, window.height - insets.bottom - SPACE.md - maxHeight);
      setMenu({ top, left: Math.min(x, window.width - MENU_WIDTH - SPACE.md), maxHeight });
    });
  }

  return (
    <View ref={anchor} collapsable={false} style={styles.anchor}>
      <Touchable aria-label={`${label}: ${chosen}`} aria-expanded={menu !== null} onPress={open} style={styles.control}>
        <Text numberOfLines={1} style={styles.chosen}>
          {chosen}
        </Text>
        <Icon name={menu ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {menu && (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={close}>
          <Pressable role="button" aria-label="Close menu" onPress={close} style={StyleSheet.absoluteFill} />
          <Glass style={[styles.menu, menu]}>
            <ScrollView role="radiogroup" aria-label={label}>
              {options.map((option) => (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-checked={option.value === value}

                  style={styles.item}
                  onPress={() => {
                    close();
                    onChange(option.value);
                  }}
                >
                  <Text tone={option.value === value ? 'link' : 'ink'}>{option.label}</Text>
                </Touchable>
              ))}
            </ScrollView>
          </Glass>
        </Modal>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { alignSelf: 'flex-start', maxWidth: '100%' },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { flexShrink: 1 },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  item: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
