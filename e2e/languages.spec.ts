import { drawing } from './support/drawings';
import { button, card, confirm, expect, field, shown, test } from './support/fixtures';

// Each entry holds the Italian and the German text.
const texts = {
  give: ['Regala', 'Verschenken'],
  photos: ['Scegli foto', 'Fotos wählen'],
  description: ['Descrizione', 'Beschreibung'],
  street: ['Via', 'Straße'],
  publish: ['Pubblica', 'Veröffentlichen'],
  reserve: ['Prenota', 'Reservieren'],
  write: ['Scrivi un messaggio', 'Nachricht schreiben'],
  send: ['Invia', 'Senden'],
  message: ['Scrivi', 'Nachricht'],
  collect: ['L’ho ritirato', 'Abgeholt'],
  collected: ['Taker ha confermato il ritiro', 'Taker hat die Abholung bestätigt'],
  markGiven: ['Segna come regalato', 'Als verschenkt markieren'],
  given: ['Giver l’ha segnato come regalato', 'Giver hat es als verschenkt markiert'],
  campaigns: ['Campagne', 'Kampagnen'],
  newCampaign: ['Lancia una campagna', 'Kampagne starten'],
  title: ['Titolo', 'Titel'],
  item: ['Oggetto 1', 'Gegenstand 1'],
  quantity: ['Quantità', 'Anzahl'],
  launch: ['Lancia', 'Starten'],
  daysLeft: ['Ancora 30 giorni', 'Noch 30 Tage'],
  donate: ['Dona', 'Spenden'],
  tooMany: ['Quantità che manca: solo 2', 'Nur noch 2 nötig'],
  accept: ['Accetta', 'Annehmen'],
  receive: ['Segna come ricevuta', 'Als erhalten markieren'],
  campaign: ['Campagna', 'Kampagne'],
  counts: ['Ricevuti: 2 su 2', '2 von 2 erhalten'],
  completed: ['Completata', 'Erreicht'],
};

for (const [index, language] of ['it', 'de'].entries()) {
  const t = Object.fromEntries(Object.entries(texts).map(([key, both]) => [key, both[index]]));

  test(`a gift from Give to given, in ${language}`, async ({ neighbour }) => {
    const giver = (await neighbour('Giver', { language })).page;
    await button(giver, t.give).click();
    const chooser = giver.waitForEvent('filechooser');
    await button(giver, t.photos).click();
    await (await chooser).setFiles({ name: 'lamp.jpg', mimeType: 'image/jpeg', buffer: await drawing() });
    await field(giver, t.description).fill('Lampada / Lampe');
    await field(giver, t.street).fill('Via Nassa');
    await button(giver, t.publish).click();
    await giver.waitForURL('**/gifts/**');

    const taker = (await neighbour('Taker', { language })).page;
    await card(taker, 'Lampada').click();
    await button(taker, t.reserve).click();
    await expect(shown(taker, 'Via Nassa, Lugano')).toBeVisible();
    await field(taker, t.write).fill('18:00?');
    await button(taker, t.send).click();
    await confirm(taker, t.collect);
    await button(giver, t.message).click();
    await expect(shown(giver, '18:00?')).toBeVisible();
    await expect(shown(giver, t.collected)).toBeVisible();
    await confirm(giver, t.markGiven);
    await expect(shown(taker, t.given)).toBeVisible();
  });

  test(`a campaign from launch to completion, in ${language}`, async ({ neighbour }) => {
    const owner = (await neighbour('Owner', { language })).page;
    await button(owner, t.campaigns).click();
    await button(owner, t.newCampaign).click();
    await field(owner, t.title).fill('Doposcuola / Hort');
    await field(owner, t.item).fill('Sofa');
    await field(owner, `${t.quantity} 1`).fill('2');
    await button(owner, t.launch).click();
    await expect(shown(owner, t.daysLeft)).toBeVisible();

    const donor = (await neighbour('Donor', { language })).page;
    await button(donor, t.campaigns).click();
    await card(donor, 'Doposcuola').click();
    await button(donor, `${t.donate}: Sofa`).click();
    await field(donor, t.quantity).fill('3');
    await button(donor, t.donate).click();
    await expect(shown(donor, t.tooMany)).toBeVisible();
    await field(donor, t.quantity).fill('2');
    await button(donor, t.donate).click();
    await button(owner, t.accept).click();
    await confirm(owner, t.receive);
    await button(donor, t.campaign).click();
    await expect(shown(donor, t.counts)).toBeVisible();
    await expect(shown(donor, t.completed)).toBeVisible();
  });
}
