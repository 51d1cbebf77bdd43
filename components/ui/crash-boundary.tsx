import { Component, type ReactNode } from "react";
import { Platform, ScrollView } from "react-native";

import { reportError } from "@/lib/device/crash-reports";
import { Button } from "./button";
import { Box } from "./elements";
import { EmptyState } from "./empty-state";

// A page that was open during an upgrade asks for a script that the server no longer has.
const LAST_RESORT = Platform.select({ web: "reload the page", default: "close the app and open it again" });

interface CrashBoundaryProps {
  /** Called just before the children are drawn afresh. */
  onRetry?: () => void;
  /** For a screen that takes its own way back down with it. */
  onBack?: () => void;
  children: ReactNode;
}

/** Reports a crash among its children, and offers to try again in their place. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportError(error);
  }

  private retry = () => {
    this.props.onRetry?.();
    this.setState({ hasCrashed: false });
  };

  override render() {
    const { onBack, children } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <ScrollView className="flex-1 bg-page" contentContainerClassName="grow justify-center">
        <Box role="alert" className="items-center">
          <EmptyState
            icon="error-outline"
            title="This screen can't be shown"
            hint={`All that you saved is safe. If it happens again, check your connection, then ${LAST_RESORT}.`}
            action={{ label: "Try again", onPress: this.retry }}
          />
          {onBack && <Button label="Go back" kind="plain" className="-mt-8" onPress={onBack} />}
        </Box>
      </ScrollView>
    );
  }
}
