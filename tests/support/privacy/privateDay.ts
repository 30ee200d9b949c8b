import type {Driver} from '../../../src/domain/people';
import type {Office} from '../office';

/** Words that no other test uses, since all of them share the server's log. */
export const WORDS = {
  patient: 'Ottoline Quiñones',
  nextPatient: 'Barnaby Thistlewood',
  street: '4471 Larkspur Hollow',
  phone: '(608) 555-0177',
  equipment: 'Bariatric transfer bench',
  instructions: 'Her daughter keeps the key',
  note: 'The ramp is behind the shed',
  fromDispatch: 'Her dialysis moved to noon',
  toDispatch: 'She asked about the tubing',
  halfTyped: 'He seemed short of breath',
};

export const PLACE = {lat: 43.0731942, lng: -89.4012376};

/** Two stops and a message from dispatch. */
export async function assignPrivateDay(office: Office, driver: Driver) {
  await office.sendMessage(driver, WORDS.fromDispatch);
  return office.addRoute(driver, {
    stops: [
      {
        recipientName: WORDS.patient,
        address: `${WORDS.street}, Madison, WI 53704`,
        contactPhone: WORDS.phone,
        instructions: WORDS.instructions,
        items: [{name: WORDS.equipment, quantity: 1}],
      },
      {recipientName: WORDS.nextPatient},
    ],
  });
}
