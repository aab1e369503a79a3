import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { Button, ListRow, Sheet, Text } from '../ui/index.js';

/** A question in a sheet: a list of `options`, or one button with `confirmLabel`. */
export function Dialog({
  title,
  message,
  options,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  const { backButton } = useServices();

  useEffect(() => {
    Keyboard.dismiss();
    return backButton.intercept(() => onAnswer(null));
  }, [backButton, onAnswer]);

  return (
    <Sheet onClose={() => onAnswer(null)}>
      <Text role="heading" variant="heading" numberOfLines={4}>
        {title}
      </Text>
      {message && <Text color="textSecondary">{message}</Text>}
      {options && (
        <View>
          {options.map(({ value, label, ...rowProps }) => (
            <ListRow
              key={value}
              title={label}
              trailing={null}
              onPress={() => onAnswer(value)}
              {...rowProps}
            />
          ))}
        </View>
      )}
      {confirmLabel && (
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
      )}
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => onAnswer(null)}
      />
    </Sheet>
  );
}
