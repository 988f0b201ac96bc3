/** Stands in for SMTP: keeps each message in an inbox, newest first, and hands it to `print`. */
const KEPT = 200;

export function createPrintingMailer(print) {
	const inbox = [];
	return {
		inbox,
		async send(message) {
			inbox.unshift(message);
			inbox.splice(KEPT);
			print?.(`\nEmail to ${message.to}: ${message.subject}\n${message.text}`);
		},
	};
}
