import type {Language} from '@sailtrack/core/limits';

const TEXTS: Record<
  Language,
  {subject: string; before: string; after: string}
> = {
  en: {
    subject: 'Reset your Sailtrack password',
    before: 'To choose a new password, open this link within an hour:',
    after:
      "If you didn't ask for this, ignore this email. Your password stays the same.",
  },
  pt: {
    subject: 'Reponha a sua palavra-passe do Sailtrack',
    before:
      'Para escolher uma nova palavra-passe, abra esta ligação no prazo de uma hora:',
    after:
      'Se não fez este pedido, ignore este email. A sua palavra-passe mantém-se.',
  },
  es: {
    subject: 'Restablece tu contraseña de Sailtrack',
    before:
      'Para elegir una contraseña nueva, abre este enlace en el plazo de una hora:',
    after:
      'Si no lo has pedido tú, ignora este correo. Tu contraseña sigue siendo la misma.',
  },
  fr: {
    subject: 'Réinitialisez votre mot de passe Sailtrack',
    before:
      'Pour choisir un nouveau mot de passe, ouvrez ce lien dans l’heure :',
    after:
      'Si vous n’avez rien demandé, ignorez cet e-mail. Votre mot de passe reste inchangé.',
  },
  it: {
    subject: 'Reimposta la tua password di Sailtrack',
    before: 'Per scegliere una nuova password, apri questo link entro un’ora:',
    after:
      'Se non l’hai richiesto tu, ignora questa email. La tua password resta la stessa.',
  },
  pl: {
    subject: 'Zresetuj hasło do Sailtrack',
    before: 'Aby ustawić nowe hasło, otwórz ten link w ciągu godziny:',
    after:
      'Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Hasło pozostanie bez zmian.',
  },
};

export const resetMail = (language: Language, link: string) => {
  const {subject, before, after} = TEXTS[language];
  return {subject, text: [before, link, after].join('\n\n')};
};
