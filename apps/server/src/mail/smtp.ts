import { logoSvg } from '@tenon/brand';
import { createTransport } from 'nodemailer';
import sharp from 'sharp';
import type { Settings } from '../settings';
import { DeliveryError, type Delivery } from './delivery';
import { letterAsHtml, letterAsText, logoContentId } from './layout';

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Past connecting, the mail server's own words are left out, since they quote addresses. */
function toDeliveryError({ code, command, responseCode = 0, message: words }: SmtpError): DeliveryError {
  const detail =
    command === 'CONN' && !responseCode
      ? words
      : `${code} at ${command}, with ${responseCode || 'no answer'}`;
  const message = `The mail server at SMTP_URL ${responseCode ? 'refuses' : 'does not answer'}: ${detail}`;
  if (code === 'EAUTH' || responseCode === 530) return new DeliveryError(message, 'signInRefused', false);
  if (command === 'RCPT TO') return new DeliveryError(message, 'addressRefused', responseCode >= 500);
  // A refused sender is a setting to mend, after which the queue should still go out.
  if (command === 'MAIL FROM') return new DeliveryError(message, 'messageRefused', false);
  if (command === 'DATA') return new DeliveryError(message, 'messageRefused', responseCode >= 500);
  return new DeliveryError(message, 'unreachable', false);
}

export function smtpDelivery({ SMTP_URL, MAIL_FROM }: Settings): Delivery {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  // Mail programs show no SVG, and hold back pictures that are not attached.
  let logo: Promise<Buffer> | undefined;

  return {
    async send({ email, displayName, language }, letter) {
      logo ??= sharp(Buffer.from(logoSvg), { density: 144 }).png({ palette: true }).toBuffer();
      const mail = {
        from: MAIL_FROM,
        to: { name: displayName, address: email },
        subject: letter.subject,
        text: letterAsText(letter),
        html: letterAsHtml(letter, language),
        headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': language },
        attachments: [{ filename: 'tenon.png', content: await logo, cid: logoContentId }],
      };
      await transport.sendMail(mail).catch((error: SmtpError) => Promise.reject(toDeliveryError(error)));
    },
  };
}
