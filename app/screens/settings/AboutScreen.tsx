import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BusIllustration } from '@/components/Brand/BusIllustration';
import { Notice } from '@/components/Feedback/Notice';
import { Card } from '@/components/Layout/Card';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { AccordionRow } from '@/components/List/AccordionRow';
import { RowGroup } from '@/components/List/RowGroup';
import { APP_VERSION } from '@/config/environment';
import { useContent } from '@/context/StorageContext';
import {
  getProvenanceStatements,
  NO_PASS_GUARANTEE,
  type ProvenanceStatement,
} from '@/domain/content/provenance';

import { COVERAGE_STATEMENT, LICENCE_STATEMENTS, PRIVACY_STATEMENTS } from './aboutStatements';

export function AboutScreen() {
  const { theoryBankEdition, contentVersion } = useContent();
  return (
    <Screen>
      <ScreenHeader title="About and privacy" />
      <ScreenBody>
        <Card style={styles.identity}>
          <BusIllustration width={220} withStreet />
          <AppText variant="question" align="center">
            Nearside: Bus Licence Theory
          </AppText>
          <AppText variant="secondary" color="textMuted" align="center">
            Version {APP_VERSION} · Content {contentVersion}
          </AppText>
        </Card>
        <Notice message={`${NO_PASS_GUARANTEE} Rules change, so check GOV.UK before your test.`} />
        <RowGroup>
          <AccordionRow icon="file-text" title="Where the content comes from" isInitiallyOpen>
            <Statements
              statements={[...getProvenanceStatements(theoryBankEdition), COVERAGE_STATEMENT]}
            />
          </AccordionRow>
          <AccordionRow icon="shield" title="Privacy">
            <Statements statements={PRIVACY_STATEMENTS} />
          </AccordionRow>
          <AccordionRow icon="award" title="Licences">
            <Statements statements={LICENCE_STATEMENTS} />
          </AccordionRow>
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}

function Statements({ statements }: { statements: ProvenanceStatement[] }) {
  return statements.map(({ title, statement }) => (
    <View key={title}>
      <AppText variant="secondaryStrong">{title}</AppText>
      <AppText variant="secondary" color="textMuted">
        {statement}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
});
