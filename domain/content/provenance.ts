import type { TheoryBankEdition } from './catalogue';
import type { ModuleId } from '../access/access';

export const NO_PASS_GUARANTEE = "Nearside helps you revise. It can't guarantee a pass.";

/** Shown only in a build that holds the licensed bank; anywhere else it would be false. */
const DVSA_ACKNOWLEDGEMENT =
  'This product includes the Driver and Vehicle Standards Agency (DVSA) revision question bank. ' +
  'The Driver and Vehicle Standards Agency (DVSA) has given permission for the reproduction of ' +
  'Crown copyright material. DVSA does not accept responsibility for the accuracy of the ' +
  'reproduction.';

function describeOwnContent(contentName: string): string {
  return `Our ${contentName} are made with AI from official sources. They aren't DVSA's, and no instructor has reviewed them.`;
}

export interface ProvenanceStatement {
  title: string;
  statement: string;
}

export function getProvenanceStatements(edition: TheoryBankEdition): ProvenanceStatement[] {
  return [
    {
      title: 'Theory questions',
      statement: edition === 'licensed' ? DVSA_ACKNOWLEDGEMENT : describeOwnContent('questions'),
    },
    { title: 'Case studies', statement: describeOwnContent('case studies') },
    { title: 'Hazard clips', statement: describeOwnContent('computer-generated clips') },
    { title: 'Study material', statement: describeOwnContent('topics, videos and guides') },
  ];
}

/** The statement that a learner reads before paying for `moduleId`. */
export function getModuleProvenance(moduleId: ModuleId, edition: TheoryBankEdition): string {
  if (moduleId === 2) return describeOwnContent('case studies');
  return edition === 'licensed'
    ? `Theory questions: ${DVSA_ACKNOWLEDGEMENT}\n${describeOwnContent('hazard clips')}`
    : describeOwnContent('questions and clips');
}
