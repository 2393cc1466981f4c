import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props = { children: ReactNode };

/**
 * Remounts a screen when the language changes. The formatters in `@/i18n` read the active language,
 * which the React Compiler does not see as a dependency of the results that it memoizes.
 */
function LanguageBoundary({ children }: Props): ReactNode {
  const { i18n } = useTranslation();
  return <Fragment key={i18n.language}>{children}</Fragment>;
}

export function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  // Remounting the tab navigator would reset the selected tab; it wraps its own screens.
  return route.name === "Tabs" ? children : <LanguageBoundary>{children}</LanguageBoundary>;
}
