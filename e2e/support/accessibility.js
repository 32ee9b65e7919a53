import axe from 'axe-core';

/** Runs in the page. */
async function runAxe() {
  const {violations} = await window.axe.run({
    elementRef: true,
    resultTypes: ['violations'],
  });

  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({element, failureSummary}) => {
        const html = element
          .cloneNode()
          .outerHTML.replace(/ (class|style)="[^"]*"/g, '');
        return `${id}: ${html} ${element.textContent.slice(0, 80)}\n${failureSummary}`;
      }),
    );
}

/** One description for each element with a serious or critical violation. */
export async function findAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(runAxe);
}
