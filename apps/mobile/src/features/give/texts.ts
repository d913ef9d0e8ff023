import { defineTexts } from '../../i18n';

export const useText = defineTexts('give', {
  newGift: { en: 'New gift', it: 'Nuovo regalo', de: 'Neues Geschenk' },
  editGift: { en: 'Edit gift', it: 'Modifica regalo', de: 'Geschenk bearbeiten' },
  photos: { en: 'Photos', it: 'Foto', de: 'Fotos' },
  description: { en: 'Description', it: 'Descrizione', de: 'Beschreibung' },
  descriptionExample: {
    en: 'What is it, and what should the next owner know?',
    it: 'Che cos’è, e cosa deve sapere chi lo prende?',
    de: 'Was ist es, und was sollte man darüber wissen?',
  },
  condition: { en: 'Condition', it: 'Condizioni', de: 'Zustand' },
  where: { en: 'Where is it?', it: 'Dove si trova?', de: 'Wo ist es?' },
  publish: { en: 'Publish', it: 'Pubblica', de: 'Veröffentlichen' },
  save: { en: 'Save', it: 'Salva', de: 'Speichern' },
  privacy: {
    en: 'Only the person who reserves sees the street. Others see the town and a rough position.',
    it: 'Solo chi prenota vede la via. Gli altri vedono la località e una posizione approssimativa.',
    de: 'Nur wer reserviert, sieht die Straße. Alle anderen sehen den Ort und eine ungefähre Lage.',
  },
});
