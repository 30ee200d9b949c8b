import type {SignedRecord} from '../completion';
import type {Language} from '../fields';

type Claim =
  | 'received'
  | 'instructed'
  | 'partlyInstructed'
  | 'returned'
  | 'short'
  | 'forPatient';

/** These words become part of the signed record, so they live with its rules and not with the interface's strings. */
const CLAIMS: Record<Language, Record<Claim, string>> = {
  en: {
    received: 'I received this equipment.',
    instructed: 'I received this equipment and was shown how to use it safely.',
    partlyInstructed:
      'I received this equipment and was instructed only on the points listed.',
    returned: 'I returned this equipment.',
    short:
      'This covers only the quantities shown, which are less than the order.',
    forPatient: 'I am signing for the patient.',
  },
  es: {
    received: 'Recibí este equipo.',
    instructed: 'Recibí este equipo y me enseñaron a usarlo de forma segura.',
    partlyInstructed:
      'Recibí este equipo y solo me explicaron los puntos indicados.',
    returned: 'Devolví este equipo.',
    short:
      'Esto cubre solo las cantidades indicadas, que son menores que las del pedido.',
    forPatient: 'Firmo en nombre del paciente.',
  },
};

type Facts = Pick<
  SignedRecord,
  'taskType' | 'items' | 'instruction' | 'signer' | 'language'
>;

function mainClaim({taskType, instruction}: Facts): Claim {
  if (taskType === 'pickup') {
    return 'returned';
  }
  if (!instruction.some(point => point.given)) {
    return 'received';
  }
  return instruction.every(point => point.given)
    ? 'instructed'
    : 'partlyInstructed';
}

/** The words above the signature. They claim only what was recorded. */
export function composeStatement(facts: Facts): string {
  const claims = [mainClaim(facts)];
  if (facts.items.some(item => item.actualQuantity < item.quantity)) {
    claims.push('short');
  }
  if (facts.signer.role !== 'patient') {
    claims.push('forPatient');
  }
  return claims.map(claim => CLAIMS[facts.language][claim]).join(' ');
}
