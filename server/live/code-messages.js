// The subject leaves the code out, because mail servers log subjects.
const TEXTS = {
  en: (code, minutes) => ({
    subject: 'Your Greenstoop code',
    short: `${code} is your Greenstoop code. It works for ${minutes} minutes. Do not share it.`,
    ifNotYou: 'If you did not ask for it, you can ignore this message.',
  }),
  // An Arabic SMS holds 70 characters.
  ar: (code, minutes) => ({
    subject: 'رمز Greenstoop الخاص بك',
    short: `رمز Greenstoop هو ${code}. صالح لمدة ${minutes} دقائق. لا تشاركه مع أحد.`,
    ifNotYou: 'إن لم تطلب هذا الرمز فتجاهل هذه الرسالة.',
  }),
};

export function codeMessage(language, code, minutes) {
  const { subject, short, ifNotYou } = TEXTS[language](code, minutes);
  return { subject, short, long: `${short}\n\n${ifNotYou}\n` };
}
