// Shows one sheet at a time above the app.

import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ConfirmationSheet from './ConfirmationSheet';
import OptionSheet from './OptionSheet';
import { SheetContext } from './SheetContext';
import SheetModal from './SheetModal';
import TextSheet from './TextSheet';

/**
 * `DatePicker` takes `{ mode, title, value, onClose }`. When it has `isSystemDialog` set, it draws
 * its own dialog; otherwise it is shown in a sheet. `isDialog` centres sheets, for a desktop.
 */
export default function SheetProvider({ DatePicker, isDialog = false, children }) {
  const [request, setRequest] = useState(null);
  const resolveRef = useRef(null);

  const sheets = useMemo(() => {
    async function openSheet(Component, props) {
      // A double tap would otherwise open the same sheet twice.
      if (resolveRef.current) return null;
      Keyboard.dismiss();
      const result = await new Promise((resolve) => {
        resolveRef.current = resolve;
        setRequest((previous) => ({ key: (previous?.key ?? 0) + 1, Component, props, resolve }));
      });
      resolveRef.current = null;
      setRequest((previous) => ({ key: previous.key }));
      return result;
    }
    return {
      openSheet,
      dismissSheet: () => resolveRef.current?.(null),
      askConfirmation: async (props) => (await openSheet(ConfirmationSheet, props)) === true,
      askText: (props) => openSheet(TextSheet, props),
      chooseOption: (props) => openSheet(OptionSheet, { ...props, isDialog }),
      chooseDate: (props) => openSheet(DatePicker, { ...props, mode: 'date' }),
      chooseTime: (props) => openSheet(DatePicker, { ...props, mode: 'time' }),
    };
  }, [DatePicker, isDialog]);

  const { key, Component, props, resolve } = request ?? {};
  return (
    <SheetContext value={sheets}>
      <View style={styles.stackingContext}>
        {/* If collapsable, each change of `aria-hidden` would reattach every native screen. */}
        <View collapsable={false} aria-hidden={Boolean(Component)} style={styles.app}>
          {children}
        </View>
        {Component?.isSystemDialog && <Component key={key} {...props} onClose={resolve} />}
        {Component && !Component.isSystemDialog && (
          <SheetModal
            key={key}
            label={props?.title}
            isDialog={isDialog}
            renderContent={(onClose) => <Component {...props} onClose={onClose} />}
            onClosed={resolve}
          />
        )}
      </View>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  // Contains the sheet's own zIndex, so that toasts and the app lock are drawn above it.
  stackingContext: { flex: 1, zIndex: 0 },
  app: { flex: 1 },
});
