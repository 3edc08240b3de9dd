import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Beside, Column, Row } from './Layout';
import { Text } from './Text';

// Steps are `{ title, detail, time, state }`; the state is done, current, todo or failed.
export function Timeline({ steps }) {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, detail, time, state }, index) => {
        const next = steps[index + 1];
        return (
          <Row
            key={index}
            role="listitem"
            aria-current={state === 'current' ? 'step' : undefined}
            align="stretch"
          >
            <Column gap="none" align="center">
              <View style={[styles.dot, styles[state]]}>
                {state === 'done' && <Icon name="check" size={14} color="onPrimary" />}
                {state === 'failed' && <Icon name="close" size={14} color="onDanger" />}
              </View>
              {next && <View style={[styles.line, next.state !== 'todo' && styles.done]} />}
            </Column>
            <Column gap="none" grow style={next && styles.spaced}>
              <Beside gap="sm" align="baseline">
                <Text
                  variant={state === 'todo' ? 'body' : 'strong'}
                  color={state === 'todo' ? 'muted' : 'text'}
                  grow
                >
                  {title}
                </Text>
                {time ? (
                  <Text variant="small" color="muted">
                    {time}
                  </Text>
                ) : null}
              </Beside>
              {detail ? (
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  dot: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  done: { backgroundColor: colors.primary },
  current: { borderWidth: 6, borderColor: colors.primary, boxShadow: `0 0 0 4px ${tones.brand.tint}` },
  todo: { borderWidth: 2, borderColor: colors.line },
  failed: { backgroundColor: colors.danger },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  spaced: { paddingBottom: space.lg },
}));
