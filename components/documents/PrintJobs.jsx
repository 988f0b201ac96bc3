/** What is printing, and what failed to and can be printed again. */
import { messageOf } from "@awning/core/language/stored.js";
import usePrintStore, { printQueue } from "../../src/stores/usePrintStore.js";
import { Button, IconButton, ListRow, Row, RowSection, Spinner, Stack } from "../ui/index.js";

function JobRow({ job }) {
	const { title } = job.document;
	if (!job.failure) {
		return <ListRow title={title} subtitle="Printing…" trailing={<Spinner aria-hidden />} />;
	}
	const again = (
		<IconButton
			filled
			icon="refresh"
			label={`Print again: ${title}`}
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
			<RowSection title={failed.length > 0 ? "Not printed" : "Printing"}>
				{jobs.map((job) => (
					<JobRow key={job.id} job={job} />
				))}
			</RowSection>
			{failed.length > 0 ? (
				<Row>
					<Button grow variant="secondary" label="Dismiss" onPress={printQueue.dismissFailed} />
					<Button
						grow
						label={failed.length > 1 ? "Print all again" : "Print again"}
						onPress={() => failed.forEach((job) => printQueue.add(job))}
					/>
				</Row>
			) : null}
		</Stack>
	);
}
