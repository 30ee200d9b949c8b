import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const LEAST_TARGET = 48;
const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CONTROLS = [
  'button',
  'link',
  'tab',
  'checkbox',
  'radio',
  'switch',
  'textbox',
  'searchbox',
  'menuitem',
] as const;

async function smallTargets(page: Page) {
  const controls = CONTROLS.map(role => page.getByRole(role)).reduce(
    (all, more) => all.or(more),
  );
  const sizes = await controls.evaluateAll(elements =>
    elements.map(element => ({
      name: element.ariaLabel ?? element.textContent,
      width: (element as HTMLElement).offsetWidth,
      height: (element as HTMLElement).offsetHeight,
    })),
  );
  return sizes
    .filter(({width, height}) => Math.min(width, height) < LEAST_TARGET)
    .map(({name, width, height}) => `"${name}" is only ${width} by ${height}`);
}

/** What on this screen breaks WCAG 2.1 AA, by axe, or is too small for a gloved thumb. */
export async function accessProblems(page: Page) {
  // Legacy mode spares axe a second page, which only frames need.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(WCAG)
    .analyze();
  return [
    ...violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    ),
    ...(await smallTargets(page)),
  ];
}
