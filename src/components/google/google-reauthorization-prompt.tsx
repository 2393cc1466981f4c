import type { ReactNode } from "react";
import type { GoogleAccess } from "@/hooks/use-google-access";
import { GoogleErrorNotice } from "./google-error-notice";
import { GoogleSignInButton } from "./google-sign-in-button";

type Props = { access: GoogleAccess; onSignedIn: () => void };

/** Asks for a new sign-in after Google has refused a request of the signed-in account. */
export function GoogleReauthorizationPrompt({ access, onSignedIn }: Props): ReactNode {
  return (
    <>
      <GoogleErrorNotice code={access.signInErrorCode ?? "notGranted"} />
      <GoogleSignInButton access={access} onSignedIn={onSignedIn} />
    </>
  );
}
