import fc from 'fast-check';

import { groupByTarget, pickReportPerReason } from './report-groups';

describe('groupByTarget', () => {
  it('puts every report in the one group of its target, in the order of first appearance', () => {
    const reportsArbitrary = fc.array(
      fc.record({ id: fc.uuid(), targetId: fc.constantFrom('a', 'b', 'c') }),
    );

    fc.assert(
      fc.property(reportsArbitrary, (reports) => {
        const targetIds = [...new Set(reports.map(({ targetId }) => targetId))];
        const expected = targetIds.map((id) => reports.filter(({ targetId }) => targetId === id));

        expect(groupByTarget(reports)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});

describe('pickReportPerReason', () => {
  it('lists each reason once, the most frequent first', () => {
    const group = ['wrong', 'closed', 'closed'].map((reason) => ({ reason }));

    expect(pickReportPerReason(group)).toEqual([{ reason: 'closed' }, { reason: 'wrong' }]);
  });
});
