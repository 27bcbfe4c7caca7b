import { StatusBar } from 'expo-status-bar';
import countBy from 'lodash/countBy';
import { useRef, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import ActionBar from '../../components/common/ActionBar';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import Header from '../../components/common/Header';
import Icon from '../../components/common/Icon';
import Section from '../../components/common/Section';
import { COLORS, SPACING } from '../../constants/theme';
import { DoubleTapProvider } from '../../contexts/DoubleTapContext';
import { createI18n } from '../../locales';
import { AUTOMATIC_CHECKS } from './automaticChecks';
import { GUIDED_CHECKS } from './guidedChecks';
import { describeEnvironment, formatReport, formatStatus, runCheck } from './runCheck';

const INITIAL_RESULTS = Object.fromEntries(
  [...AUTOMATIC_CHECKS, ...GUIDED_CHECKS].map(({ title }) => [title, { status: 'idle' }]),
);
const STATUS_STYLES = {
  idle: { icon: 'ellipse-outline', color: COLORS.secondaryText },
  running: { color: COLORS.statusBlue },
  passed: { icon: 'checkmark-circle-outline', color: COLORS.statusGreen },
  failed: { icon: 'close-circle-outline', color: COLORS.danger },
  skipped: { icon: 'remove-circle-outline', color: COLORS.statusAmber },
};

/** Returns [resultsByTitle, runChecks]. A result that awaits a yes or no also has onAnswer. */
function useCheckResults(services) {
  const { t } = useTranslation();
  const [resultsByTitle, setResultsByTitle] = useState(INITIAL_RESULTS);

  async function runChecks(checks) {
    for (const check of checks) {
      const setResult = (result) =>
        setResultsByTitle((results) => ({ ...results, [check.title]: result }));
      const prompts = {
        showInstruction: (detail) => setResult({ status: 'running', detail }),
        askQuestion: (detail) =>
          new Promise((onAnswer) => setResult({ status: 'running', detail, onAnswer })),
      };
      setResult({ status: 'running' });
      setResult(await runCheck(services, check, { t, prompts }));
    }
  }

  return [resultsByTitle, runChecks];
}

function CheckRow({ check, result, isDisabled, onStart }) {
  const { status, detail = check.instruction, imageUri, onAnswer } = result;
  const { icon, color } = STATUS_STYLES[status];
  return (
    <View role="group" aria-label={check.title} style={styles.row}>
      <View style={styles.summary}>
        {icon ? <Icon name={icon} size={20} color={color} /> : <ActivityIndicator color={color} />}
        <View style={styles.texts}>
          <AppText weight="medium">{check.title}</AppText>
          <AppText variant="secondary" color={color}>
            {formatStatus(result)}
          </AppText>
        </View>
        {onStart && (
          <Button
            variant="secondary"
            label="Start"
            aria-label={`Start: ${check.title}`}
            disabled={isDisabled}
            style={styles.startButton}
            onPress={onStart}
          />
        )}
      </View>
      {Boolean(detail) && (
        <AppText selectable variant={status === 'running' ? 'body' : 'secondary'}>
          {detail}
        </AppText>
      )}
      {imageUri && (
        <Image
          alt={check.title}
          source={{ uri: imageUri }}
          resizeMode="contain"
          style={styles.image}
        />
      )}
      {onAnswer && (
        <Columns key={detail}>
          <Button variant="danger" label="No" onPress={() => onAnswer(false)} />
          <Button variant="save" label="Yes" onPress={() => onAnswer(true)} />
        </Columns>
      )}
    </View>
  );
}

function CheckList({ services, onClose }) {
  const [resultsByTitle, runChecks] = useCheckResults(services);
  const scrollViewRef = useRef(null);
  const [shareError, setShareError] = useState(null);
  const { passed = 0, failed = 0, idle = 0, running = 0 } = countBy(resultsByTitle, 'status');
  const isRunning = running > 0;

  // The guided checks end the list, and a prompt makes its row taller.
  function revealPrompt() {
    const hasPrompt = GUIDED_CHECKS.some(({ title }) => resultsByTitle[title].status === 'running');
    if (hasPrompt) scrollViewRef.current.scrollToEnd({ animated: false });
  }

  async function shareReport() {
    setShareError(null);
    const uri = await services.files.writeTemporaryFile(formatReport(resultsByTitle));
    const fileName = 'Esquadro-device-checks.txt';
    await services.sharing.shareFile({ uri, fileName, mimeType: 'text/plain' });
  }

  return (
    <View style={styles.screen}>
      <Header
        title="Device checks"
        subtitle={`${passed} passed · ${failed} failed · ${idle + running} to run`}
        onBack={isRunning ? null : onClose}
      />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        onContentSizeChange={revealPrompt}
      >
        <AppText variant="secondary">{describeEnvironment()}</AppText>
        <Section title="Automatic">
          <Card isList>
            {AUTOMATIC_CHECKS.map((check) => (
              <CheckRow key={check.title} check={check} result={resultsByTitle[check.title]} />
            ))}
          </Card>
        </Section>
        <Section title="With your help">
          <Card isList>
            {GUIDED_CHECKS.map((check) => (
              <CheckRow
                key={check.title}
                check={check}
                result={resultsByTitle[check.title]}
                isDisabled={isRunning}
                onStart={() => runChecks([check])}
              />
            ))}
          </Card>
        </Section>
      </ScrollView>
      {shareError && (
        <Banner
          tone="error"
          message={`Sharing failed: ${shareError.message}`}
          actionLabel="Copy results"
          onAction={() => services.clipboard.copyText(formatReport(resultsByTitle))}
        />
      )}
      <ActionBar>
        <Button
          variant="secondary"
          label="Share results"
          disabled={isRunning}
          onPress={() => shareReport().catch(setShareError)}
        />
        <Button
          label="Run checks"
          isPending={isRunning}
          onPress={() => runChecks(AUTOMATIC_CHECKS)}
        />
      </ActionBar>
    </View>
  );
}

/** Render it instead of App, which would take the meter's readings and cancel the test reminder. */
export default function DeviceChecksScreen(props) {
  const [i18n] = useState(() => createI18n('en'));
  return (
    <KeyboardProvider>
      <I18nextProvider i18n={i18n}>
        <DoubleTapProvider>
          <StatusBar style="light" />
          <CheckList {...props} />
        </DoubleTapProvider>
      </I18nextProvider>
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.screen },
  content: { padding: SPACING.lg, gap: SPACING.md },
  row: { gap: SPACING.sm, padding: SPACING.md, borderBottomWidth: 1, borderColor: COLORS.border },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  startButton: { paddingHorizontal: SPACING.lg },
  image: { height: 160 },
});
