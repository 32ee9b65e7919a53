export default function Section({title, badge, children}) {
  return (
    <section aria-label={title}>
      <header>
        <h2>{title}</h2>
        {badge}
      </header>
      {children}
    </section>
  );
}
