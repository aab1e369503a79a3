import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeedbackContext } from '../../hooks/useFeedback.js';
import { Dialog } from './Dialog.js';
import { Toast } from './Toast.js';

/** Draws toasts and dialogs above the screens. They are views, so the lock can cover them. */
export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialogs, setDialogs] = useState([]);
  const nextKey = useRef(0);
  const hideToast = useCallback(() => setToast(null), []);

  const feedback = useMemo(() => {
    function choose(request) {
      return new Promise((resolve) => {
        const key = nextKey.current++;
        function onAnswer(answer) {
          setDialogs((queue) => queue.filter((dialog) => dialog.key !== key));
          resolve(answer);
        }
        setDialogs((queue) => [...queue, { key, props: { ...request, onAnswer } }]);
      });
    }
    return {
      showToast: (props) => setToast({ key: nextKey.current++, props }),
      confirm: async (request) => (await choose(request)) === true,
      choose,
    };
  }, []);

  const [dialog] = dialogs;
  return (
    <FeedbackContext value={feedback}>
      {/* A collapsable view is created only when it is hidden, which moves every native screen. */}
      <View aria-hidden={Boolean(dialog)} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {toast && <Toast key={toast.key} {...toast.props} onHide={hideToast} />}
      {dialog && <Dialog key={dialog.key} {...dialog.props} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
