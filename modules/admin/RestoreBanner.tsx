import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";
import { usePackage } from "@/store/usePackage";

import { ConfirmedAction } from "./ConfirmedAction";

const words = text.admin.restore;

export function RestoreBanner({ onChanged }: { onChanged: () => void }) {
	const restore = usePackage(({ manifest }) => manifest?.restore);
	if (!restore) return null;
	return (
		<Banner
			signal="caution"
			title={words.title}
			detail={words.detail(restore.noticedBy, formatUtcDateTime(restore.noticedAt))}
			action={
				<ConfirmedAction
					question={words.question}
					send={adminApi.confirmRestore}
					onChanged={onChanged}
					button={(ask) => <Button label={words.confirm} onPress={ask} />}
				/>
			}
		/>
	);
}
