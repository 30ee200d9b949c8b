import {expect, test} from '../support/browser';
import {choice} from '../support/browser/completeStop';
import {misfits} from '../support/browser/fit';
import {settle} from '../support/browser/looks';
import {button, tab} from '../support/browser/screens';

const LONG_STOP = {
  recipientName: 'María Guadalupe Echeverría-Montenegro de Santamaría',
  address:
    '14825 Northwest Commonwealth Boulevard, Apartamento 1407-B, Rancho Cucamonga, CA 91730',
  items: [
    {
      name: 'Concentrador de oxígeno portátil con batería de larga duración',
      serial: 'OC5-20931-AX-0042-7781',
      quantity: 1,
    },
    {name: 'Cánula nasal pediátrica de flujo alto, 7 pies', quantity: 120},
  ],
};

test.use({viewport: {width: 320, height: 568}, locale: 'es-US'});

for (const scale of [1, 2]) {
  test(`a day fits a small phone, in Spanish, with long names and text at ${scale * 100}%`, async ({
    page,
    phone,
    office,
  }) => {
    const tap = (name: string | RegExp) => button(page, name).click();

    /** Checks the screen, then takes its main action. One in a footer must show without scrolling. */
    async function pass(
      screen: string,
      action: string | RegExp,
      {pinned = true} = {},
    ) {
      await button(page, action).waitFor();
      await settle(page);
      expect.soft(await misfits(page), screen).toEqual([]);
      if (pinned) {
        await expect(button(page, action)).toBeInViewport({ratio: 0.99});
      }
      await phone.screenshot(`fit-${scale}-${screen}`);
      await tap(action);
    }

    const driver = await office.addDriver({
      locale: 'es',
      displayName: 'Maximiliano Hernández de la Fuente y Villaseñor',
    });
    const route = await office.addRoute(driver, {
      name: 'Circuito del noroeste y comunidades rurales de la sierra',
      stops: [LONG_STOP, {}],
    });
    await office.sendMessage(driver, 'Llame antes de llegar.', route.id);
    await page.goto(`/app/?text=${scale}`);
    await pass('sign-in', 'Continuar', {pinned: false});
    await phone.signIn(driver);
    await pass('today', /2 paradas/, {pinned: false});
    await phone.change({network: 'offline'});

    await pass('route', 'Iniciar viaje');
    await tap('Ir a la parada 1');
    await pass('stop', 'Llegué');
    await pass('arrived', 'Completar');
    await tap('Marcar todo');
    await tap(/^Uno menos/);
    await choice(page, 'Dañado').click();
    await tap(/^Verificar serie/);
    await pass('serial', 'Dejar sin verificar', {pinned: scale === 1});
    await tap(/^Usar María/);
    await tap(/^Pedir firma/);
    await expect(page.getByTestId('signature-pad')).toBeInViewport({
      ratio: 0.99,
    });
    await expect(button(page, 'Seguir leyendo')).toBeInViewport();
    await phone.sign();
    await pass('signing', 'Listo');
    await pass('completion', 'Enviar');
    await pass('route-saved', 'Atrás');

    await tab(page, 'Mensajes').click();
    await pass('threads', /^Circuito/, {pinned: false});
    await tap('Voy en camino');
    await pass('thread', 'Enviar');
    await expect(
      page.getByRole('listitem').getByText('Voy en camino'),
    ).toBeInViewport();
    await tap('Atrás');

    await tab(page, 'Cuenta').click();
    await page.getByRole('switch').click();
    await pass('consent', 'Ahora no', {pinned: false});
    await pass('account', 'Cerrar sesión', {pinned: false});
    await pass('sign-out', 'Mantener la sesión', {pinned: false});
  });
}
