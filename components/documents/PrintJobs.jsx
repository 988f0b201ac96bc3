/** What is printing, and what failed to and can be printed again. */
import { t } from "@awning/core/language/messages.js";
import { messageOf } from "@awning/core/language/stored.js";
import usePrintStore, { printQueue } from "../../src/stores/usePrintStore.js";
import { Button, IconButton, ListRow, Row, RowSection, Spinner, Stack } from "../ui/index.js";

function JobRow({ job }) {
	const { title } = job.document;
	if (!job.failure) {
		return (
			<ListRow
				title={title}
				subtitle={t("documents.jobs.inProgress")}
				trailing={<Spinner aria-hidden />}
			/>
		);
	}
	const again = (
		<IconButton
			filled
			icon="refresh"
			label={t("documents.jobs.againNamed", { title })}
			onPress={() => printQueue.add(job)}
		/>
	);
	return (
		<ListRow
			icon="alert-circle"
			tone="error"
			title={title}
			subtitle={messageOf(job.failure)}
			trailing={again}
		/>
	);
}

export default function PrintJobs() {
	const jobs = usePrintStore((state) => state.jobs);
	const failed = jobs.filter((job) => job.failure);
	if (jobs.length === 0) return null;
	return (
		<Stack>
			<RowSection
				title={failed.length > 0 ? t("documents.jobs.failed") : t("documents.jobs.printing")}
			>
				{jobs.map((job) => (
					<JobRow key={job.id} job={job} />
				))}
			</RowSection>
			{failed.length > 0 ? (
				<Row>
					<Button
						grow
						variant="secondary"
						label={t("documents.jobs.dismiss")}
						onPress={printQueue.dismissFailed}
					/>
					<Button
						grow
						label={failed.length > 1 ? t("documents.jobs.allAgain") : t("documents.jobs.again")}
						onPress={() => failed.forEach((job) => printQueue.add(job))}
					/>
				</Row>
			) : null}
		</Stack>
	);
}
