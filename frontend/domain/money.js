const MAXIMUM_MAJOR_UNITS = 10_000;

/** Returns the range 0.01 to 10,000.00 in minor units. The minimum is 1 where 0.01 does not exist. */
export function getAmountLimits(currencyDigits) {
	return {
		minimum: 10 ** Math.max(0, currencyDigits - 2),
		maximum: MAXIMUM_MAJOR_UNITS * 10 ** currencyDigits,
	};
}

/** Returns "45.50" for 4550 minor units of a two-digit currency. */
export function formatDecimal(amountMinor, currencyDigits) {
	const digits = String(amountMinor).padStart(currencyDigits + 1, "0");
	return currencyDigits === 0
		? digits
		: `${digits.slice(0, -currencyDigits)}.${digits.slice(-currencyDigits)}`;
}

/** Returns the amount with its currency, in the device's number format. */
export function formatMoney(amountMinor, currency, currencyDigits) {
	return new Intl.NumberFormat(undefined, {
		style: "currency",
		currency,
		minimumFractionDigits: currencyDigits,
		maximumFractionDigits: currencyDigits,
	}).format(Number(formatDecimal(amountMinor, currencyDigits)));
}

/** Returns the sign that `formatMoney` prints for the currency, such as "£" or "CHF". */
function getCurrencySymbol(currency) {
	return formatMoney(0, currency, 0).replace(/[0\s]/g, "");
}

/** Removes the currency's own code or sign; another currency's stays, and fails the parse. */
function removeCurrency(text, currency) {
	const symbol = getCurrencySymbol(currency).toUpperCase();
	const shortSymbol = symbol.replace(/[A-Z]/g, "");
	return [currency, symbol, shortSymbol]
		.reduce((result, sign) => result.replace(sign, ""), text.toUpperCase())
		.trim();
}

const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([\s'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns `{integer, fraction}` as digit strings, or null for text that is not a number. */
function splitNumber(text, currencyDigits) {
	const plainMatch = PLAIN_NUMBER.exec(text);
	const groupedMatch = GROUPED_NUMBER.exec(text);
	if (groupedMatch && (!plainMatch || currencyDigits === 0)) {
		return { integer: groupedMatch[1].replace(/\D/g, ""), fraction: groupedMatch[3] ?? "" };
	}
	return plainMatch && /\d/.test(text)
		? { integer: plainMatch[1], fraction: plainMatch[2] ?? "" }
		: null;
}

/**
 * Reads an amount as people type it: "45,50", "£45.50", "1 250,5" or "1,250.00".
 * Returns `{amountMinor}`, or `{message}` with the cause of the refusal in the user's words.
 */
export function parseAmount(typedText, { currency, currencyDigits }) {
	const text = removeCurrency(typedText, currency);
	if (text === "") {
		return { message: "Enter the amount." };
	}
	if (currencyDigits === 2 && GROUPED_OR_DECIMAL.test(text)) {
		return {
			message: `“${text}” could mean thousands or decimals. Leave out the thousands separator, or use 2 decimals.`,
		};
	}
	const number = splitNumber(text, currencyDigits);
	if (!number) {
		const example = formatDecimal(45 * 10 ** currencyDigits, currencyDigits);
		return { message: `Enter the amount in ${currency} as a number, such as ${example}.` };
	}
	const fraction = number.fraction.replace(/0+$/, "");
	if (fraction.length > currencyDigits) {
		return {
			message:
				currencyDigits === 0
					? `${currency} amounts have no decimals.`
					: `Use at most ${currencyDigits} decimals.`,
		};
	}

	const amountMinor = Number(number.integer + fraction.padEnd(currencyDigits, "0"));
	const { minimum, maximum } = getAmountLimits(currencyDigits);
	if (amountMinor < minimum) {
		return { message: `The smallest amount is ${formatMoney(minimum, currency, currencyDigits)}.` };
	}
	if (amountMinor > maximum) {
		return { message: `The largest amount is ${formatMoney(maximum, currency, currencyDigits)}.` };
	}
	return { amountMinor };
}
