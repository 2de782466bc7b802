// The plain-text e-mails, in English and model-translated Hindi.

import { error as logError } from 'firebase-functions/logger';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../src/domain/familyLimits';

const TEMPLATES = {
  signInCode: {
    en: ({ code }) => ({
      subject: `${code} is your Toran sign-in code`,
      paragraphs: [
        `Your Toran sign-in code is ${code}. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        'Do not share it with anyone. If you did not ask for it, you can ignore this e-mail.',
      ],
    }),
    hi: ({ code }) => ({
      subject: `${code} आपका Toran साइन-इन कोड है`,
      paragraphs: [
        `आपका Toran साइन-इन कोड ${code} है। यह ${SIGN_IN_CODE_LIFETIME_MINUTES} मिनट तक, सिर्फ़ एक बार चलेगा।`,
        'इसे किसी को न बताएँ। अगर आपने कोड नहीं माँगा था, तो इस ई-मेल को अनदेखा करें।',
      ],
    }),
  },
  invitation: {
    en: ({ inviterName, workspaceName, email }) => ({
      subject: 'You are invited to a wedding on Toran',
      paragraphs: [
        `${inviterName} has invited you to "${workspaceName}" on Toran, where the family keeps the wedding's accounts.`,
        `To join, open Toran and sign in with ${email}. If you do not know the sender, you can ignore this e-mail.`,
      ],
    }),
    hi: ({ inviterName, workspaceName, email }) => ({
      subject: 'Toran पर शादी के हिसाब में जुड़ने का न्योता',
      paragraphs: [
        `${inviterName} ने आपको Toran पर "${workspaceName}" में जुड़ने का न्योता भेजा है। परिवार यहाँ शादी का हिसाब रखता है।`,
        `जुड़ने के लिए Toran खोलें और ${email} से साइन इन करें। अगर आप भेजने वाले को नहीं जानते, तो इस ई-मेल को अनदेखा करें।`,
      ],
    }),
  },
};

/** Sends the template `templateName` to `values.email`, and returns whether the server took it. */
export async function sendMessage(services, templateName, values) {
  const { subject, paragraphs } = TEMPLATES[templateName][values.language](values);
  try {
    await services.sendMail({ to: values.email, subject, text: paragraphs.join('\n\n') });
    return true;
  } catch (error) {
    // The error's message can quote the recipient's address, so only its codes are logged.
    logError(`Sending the ${templateName} e-mail failed`, {
      code: error.code,
      responseCode: error.responseCode,
    });
    return false;
  }
}
