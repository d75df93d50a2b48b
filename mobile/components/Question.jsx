import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/announcement';
import { makeStyles } from '../hooks/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Layout';
import { Text } from './Text';

/** The dialog behind `confirm`. */
export function Question({ title, message, action, cancel = 'Cancel', destructive, answer }) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card
        role="alertdialog"
        aria-modal
        aria-label={title}
        color="sheet"
        style={styles.dialog}
        // A flattened view would not receive the escape gesture from its children.
        collapsable={false}
        onAccessibilityEscape={() => answer(false)}
      >
        <Text role="heading" aria-level={2} bold center>
          {title}
        </Text>
        {message && (
          <Text center size="small" color="muted">
            {message}
          </Text>
        )}
        <Stack gap={8} style={styles.buttons}>
          <Button
            title={action}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button title={cancel} variant="quiet" onPress={() => answer(false)} />
        </Stack>
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 340, padding: 20 },
  buttons: { marginTop: 8 },
}));
