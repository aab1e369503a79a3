/** Runs in the page. Returns a line for each visible control with no label or a small target. */
export function auditControls() {
  const MIN_TARGET_SIZE = 44;
  const roles = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link', 'slider'];
  const selector = [...roles.map((role) => `[role=${role}]`), 'input', 'textarea'].join();
  const problems = [];
  for (const element of document.querySelectorAll(selector)) {
    if (element.closest('[aria-hidden=true], #dev-menu') || element.offsetWidth === 0) continue;
    const label = element.getAttribute('aria-label') || element.textContent.trim();
    const { offsetWidth: width, offsetHeight: height } = element;
    if (!label) problems.push(`a ${element.role ?? element.tagName} has no label`);
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.push(`"${label.slice(0, 40)}" is ${width} by ${height} pt`);
    }
  }
  return problems;
}
