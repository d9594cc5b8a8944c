// A reference model that shares no code with the ledger. Money is integer cents, a day is
// an offset from 1 January 2026, and each month is a mutable row that holds its own terms.

export const OPENING_INDEX = -1;
const ROW_COUNT = 120;
const DAY_MS = 86_400_000;
const EPOCH_MS = Date.UTC(2026, 0, 1);

export function formatDay(day) {
  return new Date(EPOCH_MS + day * DAY_MS).toISOString().slice(0, 10);
}

export function getFirstDay(monthIndex) {
  return (Date.UTC(2026, monthIndex, 1) - EPOCH_MS) / DAY_MS;
}

function sumCents(payments) {
  return payments.reduce((sum, payment) => sum + payment.cents, 0);
}

export class CentsModel {
  constructor({ startIndex, endIndex, openingCents, terms }) {
    this.today = 0;
    this.rows = [
      { index: OPENING_INDEX, cents: openingCents, rule: null, payments: [] },
    ];
    for (let index = startIndex; index <= (endIndex ?? ROW_COUNT); index++) {
      this.rows.push({ index, ...terms, payments: [] });
    }
  }

  getDueDay(row) {
    return (
      Math.min(
        getFirstDay(row.index) + row.dueDay,
        getFirstDay(row.index + 1),
      ) - 1
    );
  }

  isRuleActive(row) {
    return row.rule && !row.isMarkedOnTime && row.manualFee === undefined;
  }

  isWithinGrace(row, day) {
    return day <= this.getDueDay(row) + row.rule.graceDays;
  }

  getShortfall(row) {
    return (
      row.cents -
      sumCents(row.payments.filter(({ day }) => this.isWithinGrace(row, day)))
    );
  }

  getFee(row) {
    if (!this.isRuleActive(row)) {
      return row.manualFee ?? 0;
    }
    const shortfall = this.getShortfall(row);
    if (shortfall <= 0 || this.isWithinGrace(row, this.today)) {
      return 0;
    }
    const { flatCents, basisPoints, capCents } = row.rule;
    const percentCents = Math.floor((shortfall * basisPoints + 5000) / 10_000);
    return Math.min(flatCents + percentCents, capCents ?? Infinity);
  }

  getPaid(row) {
    return sumCents(row.payments);
  }

  getBalance(row) {
    return row.cents + this.getFee(row) - this.getPaid(row);
  }

  getDaysLate(row) {
    return row.index !== OPENING_INDEX && this.getBalance(row) > 0
      ? Math.max(0, this.today - this.getDueDay(row))
      : 0;
  }

  getTotal() {
    return this.rows
      .filter(row => getFirstDay(row.index) <= this.today)
      .reduce((total, row) => total + this.getBalance(row), 0);
  }

  addPayment(targetRow, cents, day) {
    let remainder = cents;
    for (const row of new Set([targetRow, ...this.rows])) {
      let part = Math.min(remainder, this.getBalance(row));
      if (part <= 0) {
        continue;
      }
      if (this.isRuleActive(row) && this.isWithinGrace(row, day)) {
        const shortfall = this.getShortfall(row);
        part = shortfall > 0 && shortfall <= remainder ? shortfall : part;
      }
      row.payments.push({ cents: part, day });
      remainder -= part;
    }
    targetRow.payments.push({ cents: remainder, day });
  }

  settleRow(row, isOnTime) {
    if (this.getBalance(row) <= 0) {
      return;
    }
    const hasFee = this.getFee(row) > 0;
    if (hasFee && isOnTime) {
      row.manualFee = undefined;
    }
    row.isMarkedOnTime ||= isOnTime || !hasFee;
    row.payments.push({
      cents: Math.max(0, this.getBalance(row)),
      day: this.today,
    });
  }

  changeTerms(fromIndex, terms) {
    for (const row of this.rows.filter(({ index }) => index >= fromIndex)) {
      Object.assign(row, terms);
    }
  }
}
