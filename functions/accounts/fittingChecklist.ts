import type {ChecklistPoint} from '../../src/domain/people';

/** What a new organization's drivers cover at a fitting, until it sets its own list. */
export const DEFAULT_FITTING_CHECKLIST: ChecklistPoint[] = [
  {
    id: 'fit',
    en: 'Set up and adjusted to fit',
    es: 'Instalación y ajuste a la medida',
  },
  {id: 'use', en: 'How to use it', es: 'Cómo usarlo'},
  {
    id: 'safety',
    en: 'Safety and hazards in the home',
    es: 'Seguridad y riesgos en el hogar',
  },
  {id: 'care', en: 'Cleaning and care', es: 'Limpieza y cuidado'},
  {
    id: 'help',
    en: 'Who to call for help or repairs',
    es: 'A quién llamar para ayuda o reparaciones',
  },
];
