import { defineTexts } from '../../i18n';

export const useText = defineTexts('places', {
  searchTown: { en: 'Search for a town', it: 'Cerca una località', de: 'Ort suchen' },
  noTown: {
    en: 'No town by that name. Try a larger one nearby.',
    it: 'Nessuna località con questo nome. Prova con una più grande lì vicino.',
    de: 'Kein Ort mit diesem Namen. Versuch einen größeren in der Nähe.',
  },
  townCredit: {
    en: 'Towns: GeoNames, CC BY 4.0',
    it: 'Località: GeoNames, CC BY 4.0',
    de: 'Orte: GeoNames, CC BY 4.0',
  },
  useDevice: { en: 'Use my position', it: 'Usa la mia posizione', de: 'Meinen Standort verwenden' },
  noPosition: {
    en: "Your position isn't available. Enter a town instead.",
    it: 'La tua posizione non è disponibile. Indica una località.',
    de: 'Dein Standort ist nicht verfügbar. Gib stattdessen einen Ort ein.',
  },
  map: { en: 'Map', it: 'Mappa', de: 'Karte' },
  giftsHere: { en: 'Gifts here: {{number}}', it: 'Regali qui: {{number}}', de: 'Geschenke hier: {{number}}' },
  town: { en: 'Town', it: 'Località', de: 'Ort' },
  street: { en: 'Street', it: 'Via', de: 'Straße' },
  houseNumber: { en: 'House number', it: 'Numero civico', de: 'Hausnummer' },
  optional: { en: 'Optional', it: 'Facoltativo', de: 'Optional' },
  pin: { en: 'Pin', it: 'Segnaposto', de: 'Stecknadel' },
  movePin: {
    en: 'Drag the pin, or tap the map, to correct the place.',
    it: 'Trascina il segnaposto o tocca la mappa per correggere il luogo.',
    de: 'Zieh die Nadel oder tipp auf die Karte, um den Ort zu ändern.',
  },
  needsPoint: {
    en: 'Pick a town from the list or use your position, then place the pin',
    it: 'Scegli una località dall’elenco o usa la tua posizione, poi sposta il segnaposto',
    de: 'Wähl einen Ort aus der Liste oder nutz deinen Standort und setz dann die Nadel',
  },
  remembered: {
    en: 'Same place as last time. Change it if need be.',
    it: 'Stesso luogo dell’ultima volta. Cambialo se serve.',
    de: 'Derselbe Ort wie beim letzten Mal. Du kannst ihn ändern.',
  },
  approximate: {
    en: 'Approximate location: somewhere in this circle.',
    it: 'Posizione approssimativa: dentro questo cerchio.',
    de: 'Ungefähre Lage: irgendwo in diesem Kreis.',
  },
  openSettings: {
    en: 'Allow it in the settings',
    it: 'Consentila nelle impostazioni',
    de: 'In den Einstellungen erlauben',
  },
});
